import {FURIGANA_MODES, GRADES} from '@pintoku/common';
import {useText} from '../../hooks/useText';
import {
  ReadingLevelContext,
  type ReadingLevel,
} from '../../screens/Contexts/ReadingLevelContext';
import Card from '../Card';
import InfoBox from '../InfoBox';
import RubyText from '../RubyText';
import SegmentedControl from './SegmentedControl';

interface ReadingLevelFieldsProps extends Partial<ReadingLevel> {
  onChange(changes: Partial<ReadingLevel>): void;
  tone?: 'child' | 'parent';
}

/** The grade and furigana cards, with a sentence that previews the choice. */
const ReadingLevelFields = ({
  grade,
  furiganaMode,
  onChange,
  tone,
}: ReadingLevelFieldsProps) => {
  const t = useText('profile');
  const tCommon = useText('common');
  return (
    <>
      <Card title={t('grade')}>
        <SegmentedControl
          tone={tone}
          label={t('grade')}
          values={GRADES}
          getLabel={value => tCommon(`grades.${value}`)}
          selectedValue={grade}
          onChange={value => onChange({grade: value})}
        />
      </Card>
      <Card title={t('furigana')}>
        <SegmentedControl
          tone={tone}
          label={t('furigana')}
          values={FURIGANA_MODES}
          getLabel={value => t(`furiganaModes.${value}`)}
          selectedValue={furiganaMode}
          onChange={value => onChange({furiganaMode: value})}
        />
        {grade && furiganaMode && (
          <ReadingLevelContext value={{grade, furiganaMode}}>
            <InfoBox>
              <RubyText size="label">{t('furiganaSample')}</RubyText>
            </InfoBox>
          </ReadingLevelContext>
        )}
      </Card>
    </>
  );
};

export default ReadingLevelFields;
