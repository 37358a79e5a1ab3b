import type {ExplanationDetail} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIsCompact} from '../../hooks/useIsCompact';
import type {Narration} from '../../hooks/useNarration';
import {usePlayerPreferences} from '../../hooks/usePlayerPreferences';
import {useText} from '../../hooks/useText';
import Dialog from '../Dialog';
import ProblemChoices from '../generation/ProblemChoices';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import ReportForm from '../ReportForm';

export type MenuPage = 'menu' | 'report' | 'otherParts';

interface PlayerMenuProps {
  explanation: ExplanationDetail;
  narration: Narration;
  page: MenuPage;
  onChangePage: (page: MenuPage) => void;
  onClose: () => void;
}

/** The ⋮ menu. Its pages share one Dialog, because iOS cannot present a modal while another closes. */
const PlayerMenu = ({
  explanation,
  narration,
  page,
  onChangePage,
  onClose,
}: PlayerMenuProps) => {
  const t = useText('player');
  const tCommon = useText('common');
  const navigation = useNavigation();
  const {rate, isQuiet, selectNextRate, toggleQuietMode} =
    usePlayerPreferences();
  const isCompact = useIsCompact();
  const {id: explanationId, imageId, otherParts} = explanation;
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Dialog
      title={page === 'menu' ? explanation.topic : t(`${page}.title`)}
      closeLabel={tCommon('close')}
      onClose={onClose}>
      {page === 'menu' && (
        <>
          {isCompact && narration.isAudible && (
            <>
              <MenuRow
                isAction
                tone="child"
                icon="replay"
                label={t('replay')}
                onPress={() => {
                  narration.playSentence(0);
                  onClose();
                }}
              />
              <MenuRow
                isAction
                tone="child"
                icon="speedometer"
                label={t('rate', {rate})}
                onPress={selectNextRate}
              />
            </>
          )}
          <MenuRow
            isAction
            tone="child"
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
              tone="child"
              icon="pencil"
              label={t('menu.correct')}
              onPress={() =>
                navigation.navigate('Correction', {explanationId, mode: 'edit'})
              }
            />
          )}
          {otherParts.length > 0 && (
            <MenuRow
              tone="child"
              icon="format-list-numbered"
              label={t('otherParts.title')}
              onPress={() => onChangePage('otherParts')}
            />
          )}
          <MenuRow
            icon="human-male-child"
            label={t('menu.parentGuide')}
            detail={t('menu.parentGuideDetail')}
            onPress={() => navigation.navigate('ParentGuide', {explanationId})}
          />
          <MenuRow
            tone="child"
            icon="flag"
            label={t('menu.report')}
            onPress={() => onChangePage('report')}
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
