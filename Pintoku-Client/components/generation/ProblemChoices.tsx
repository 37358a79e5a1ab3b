import {ActivityIndicator} from 'react-native';
import {spacing} from '../../config/theme';
import {useApiMutation} from '../../hooks/useApi';
import {useGenerationCallbacks} from '../../hooks/useExplanation';
import {createStyles, useTheme} from '../../hooks/useTheme';
import CardButton from '../CardButton';
import ErrorNotice from '../ErrorNotice';
import IconBadge from '../IconBadge';
import {layout} from '../layout';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';
import {splitCommonPrefix} from './splitCommonPrefix';

/** Short expressions are set large, since they often differ in one symbol. */
const MAX_SHORT_CHOICE_LENGTH = 10;

interface ProblemChoicesProps {
  imageId: string;
  /** Markup of complete problem texts. */
  choices: string[];
}

/** One tap sends the same photo again with the chosen text. Each button shows only what sets it apart. */
const ProblemChoices = ({imageId, choices}: ProblemChoicesProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const creation = useApiMutation(
    'createExplanation',
    useGenerationCallbacks(),
  );
  const {prefix, suffixes} = splitCommonPrefix(choices);
  const textSize = suffixes.every(
    suffix =>
      !suffix.includes('。') &&
      getPlainText(suffix).length <= MAX_SHORT_CHOICE_LENGTH,
  )
    ? 'headline'
    : 'label';
  const pendingText =
    creation.isPending && creation.variables.body?.problemText;
  return (
    <>
      <ErrorNotice error={creation.error} />
      {prefix !== '' && <RubyText color="textSecondary">{prefix}</RubyText>}
      {choices.map((problemText, index) => (
        <CardButton
          key={problemText}
          label={suffixes[index]}
          disabled={creation.isPending}
          aria-busy={problemText === pendingText}
          onPress={() => creation.mutate({body: {imageId, problemText}})}
          style={styles.choice}>
          <RubyText size={textSize} isBold style={layout.fill}>
            {suffixes[index]}
          </RubyText>
          {problemText === pendingText ? (
            <ActivityIndicator aria-hidden color={colors.secondaryStrong} />
          ) : (
            <IconBadge
              icon="arrow-right"
              size={34}
              background="secondary"
              color="onBright"
            />
          )}
        </CardButton>
      ))}
    </>
  );
};

export default ProblemChoices;

const useStyles = createStyles(colors => ({
  choice: {
    minHeight: 68,
    paddingLeft: spacing.xl,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
}));
