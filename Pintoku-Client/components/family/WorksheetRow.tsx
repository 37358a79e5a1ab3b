import type {Unit} from '@pintoku/common';
import {ActivityIndicator, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePrintWorksheet} from '../../hooks/usePrintWorksheet';
import {useText} from '../../hooks/useText';
import {useTheme} from '../../hooks/useTheme';
import CardButton from '../CardButton';
import ErrorNotice from '../ErrorNotice';
import IconBadge from '../IconBadge';
import {layout} from '../layout';
import RubyText from '../RubyText';

const WorksheetRow = ({profileId, unit}: {profileId: string; unit: Unit}) => {
  const t = useText('worksheets');
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const printing = usePrintWorksheet({profileId, unitId: unit.id});
  return (
    <>
      <CardButton
        label={t('print', {topic: unit.topic})}
        disabled={!isOnline || printing.isPending}
        aria-busy={printing.isPending}
        onPress={() => printing.mutate()}>
        {printing.isPending ? (
          <ActivityIndicator aria-hidden size={40} color={colors.parentText} />
        ) : (
          <IconBadge
            icon="printer"
            background="parentTint"
            color="parentText"
          />
        )}
        <View style={layout.fill}>
          <RubyText isBold>{unit.topic}</RubyText>
          <RubyText size="caption" color="textMuted">
            {unit.exampleText}
          </RubyText>
        </View>
      </CardButton>
      <ErrorNotice error={printing.error} />
    </>
  );
};

export default WorksheetRow;
