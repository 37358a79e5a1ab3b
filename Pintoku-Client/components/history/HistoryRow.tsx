import {isUnfinished, type ExplanationSummary} from '@pintoku/common';
import {lightFormat} from 'date-fns/lightFormat';
import {ActivityIndicator, View, type PressableProps} from 'react-native';
import {useText} from '../../hooks/useText';
import {useTheme} from '../../hooks/useTheme';
import {useReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import {getRelativeDay} from '../../utils/dates';
import CardButton from '../CardButton';
import Icon from '../Icon';
import {layout} from '../layout';
import RubyText from '../RubyText';
import {getProblemExcerpt} from './problemExcerpt';
import ProblemTile from './ProblemTile';

interface HistoryRowProps extends Omit<PressableProps, 'style'> {
  summary: ExplanationSummary;
  /** For Home: the day in words, and the problem in the tile only. */
  isCompact?: boolean;
}

function getState({status, failureReason}: ExplanationSummary) {
  if (status === 'rejected') {
    return failureReason === 'needs_confirmation' ? 'unconfirmed' : 'rejected';
  }
  return status === 'failed' ? 'failed' : 'unfinished';
}

const HistoryRow = ({
  summary,
  isCompact = false,
  ...pressableProps
}: HistoryRowProps) => {
  const t = useText('history');
  const tCommon = useText('common');
  const {colors} = useTheme();
  const {grade} = useReadingLevel();
  const {status, createdAt} = summary;
  const isSolved = summary.isBlankSolved || summary.solvedSimilarCount > 0;
  const relativeDay = getRelativeDay(createdAt, new Date());
  const title =
    status === 'ready' ? summary.topic : t(`states.${getState(summary)}`);
  const excerpt = isCompact ? '' : getProblemExcerpt(summary.problemText);
  const details = [
    isCompact && relativeDay
      ? t(relativeDay)
      : lightFormat(createdAt, relativeDay ? 'H:mm' : 'M/d'),
    summary.grade !== grade && tCommon(`grades.${summary.grade}`),
    summary.isExample && t('example'),
  ]
    .filter(Boolean)
    .join('・');

  return (
    <CardButton
      {...pressableProps}
      testID="history-row"
      label={[title, excerpt, details, isSolved && t('solved')]
        .filter(Boolean)
        .join('、')}>
      <ProblemTile
        summary={summary}
        prefersNotation={(isCompact || summary.isExample) && status === 'ready'}
      />
      <View style={layout.fill}>
        <RubyText color={status === 'ready' ? 'text' : 'primaryText'} isBold>
          {title}
        </RubyText>
        {excerpt !== '' && (
          <RubyText size={15} color="textSecondary">
            {excerpt}
          </RubyText>
        )}
        <RubyText size="caption" color="textMuted">
          {details}
        </RubyText>
      </View>
      {isUnfinished(status) ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon
          name={isSolved ? 'star' : 'chevron-right'}
          color={isSolved ? 'accent' : 'text'}
        />
      )}
    </CardButton>
  );
};

export default HistoryRow;
