import UnitCard from '../components/generation/UnitCard';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

/** A unit that the child's misses point to, with its worked example and practice. */
const UnitScreen = ({route}: RouteProps<'Unit'>) => {
  const t = useText('review');
  return (
    <Screen title={t('unit.title')}>
      <StateView title={t('unit.heading')} message={t('unit.message')}>
        <UnitCard unit={route.params.unit} />
      </StateView>
    </Screen>
  );
};

export default UnitScreen;
