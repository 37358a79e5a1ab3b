import type {ExplanationDetail} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePlayerPreferences} from '../../hooks/usePlayerPreferences';
import {useText} from '../../hooks/useText';
import Dialog from '../Dialog';
import ProblemChoices from '../generation/ProblemChoices';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import ReportForm from '../ReportForm';

interface PlayerMenuProps {
  explanation: ExplanationDetail;
  onClose: () => void;
}

/** The ⋮ menu. Its pages share one Dialog, because iOS cannot present a modal while another closes. */
const PlayerMenu = ({explanation, onClose}: PlayerMenuProps) => {
  const t = useText('player');
  const tCommon = useText('common');
  const navigation = useNavigation();
  const {isQuiet, toggleQuietMode} = usePlayerPreferences();
  const [page, setPage] = useState<'menu' | 'report' | 'otherParts'>('menu');
  const {id: explanationId, imageId, otherParts} = explanation;
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Dialog
      title={t(`${page}.title`)}
      closeLabel={tCommon('close')}
      onClose={onClose}>
      {page === 'menu' && (
        <>
          <MenuRow
            icon={isQuiet ? 'volume-high' : 'weather-night'}
            label={t(isQuiet ? 'menu.endQuietMode' : 'menu.startQuietMode')}
            detail={isQuiet ? undefined : t('menu.quietModeDetail')}
            onPress={() => {
              toggleQuietMode();
              onClose();
            }}
          />
          {imageId !== null && (
            <MenuRow
              icon="pencil"
              label={t('menu.correct')}
              onPress={() =>
                navigation.navigate('Correction', {explanationId, mode: 'edit'})
              }
            />
          )}
          {otherParts.length > 0 && (
            <MenuRow
              icon="format-list-numbered"
              label={t('otherParts.title')}
              onPress={() => setPage('otherParts')}
            />
          )}
          <MenuRow
            icon="human-male-child"
            label={t('menu.parentGuide')}
            detail={t('menu.parentGuideDetail')}
            onPress={() => navigation.navigate('ParentGuide', {explanationId})}
          />
          <MenuRow
            icon="flag"
            label={t('menu.report')}
            onPress={() => setPage('report')}
          />
        </>
      )}
      {page === 'report' && <ReportForm explanationId={explanationId} />}
      {page === 'otherParts' && imageId !== null && (
        <>
          <Notice
            message={t(
              otherParts.some(part => part.usesQuota)
                ? 'otherParts.usesQuota'
                : 'otherParts.isFree',
            )}
          />
          <ProblemChoices
            imageId={imageId}
            choices={otherParts.map(part => part.problemText)}
          />
        </>
      )}
    </Dialog>
  );
};

export default PlayerMenu;
