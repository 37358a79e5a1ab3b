import {useMutation} from '@tanstack/react-query';
import {lightFormat} from 'date-fns/lightFormat';
import {View} from 'react-native';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import Icon from '../components/Icon';
import {layout} from '../components/layout';
import Notice from '../components/Notice';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {useIsOnline} from '../hooks/useIsOnline';
import {useParentGateRenewal} from '../hooks/useParentGateRenewal';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useServices} from './Contexts/ServicesContext';
import {useSession} from './Contexts/SessionContext';

const CONTENTS = [
  {name: 'account', icon: 'account-outline'},
  {name: 'history', icon: 'book-open-outline'},
  {name: 'photos', icon: 'image-outline'},
] as const;

const DataExportScreen = ({route}: RouteProps<'DataExport'>) => {
  const t = useText('dataExport');
  const {sharing} = useServices();
  const {api} = useSession();
  const isOnline = useIsOnline();
  const dataExport = useMutation({
    async mutationFn() {
      const {url} = await api.request('exportAccount', route.params);
      const timestamp = lightFormat(new Date(), 'yyyyMMdd-HHmmss');
      await sharing.shareArchive(
        api.createDownloadRequest(url, `pintoku-${timestamp}.zip`),
      );
    },
    onError: useParentGateRenewal({name: 'DataExport'}),
  });

  const footer = (
    <>
      {dataExport.isSuccess && <Notice tone="success" message={t('done')} />}
      <SubmitButton
        error={dataExport.error}
        icon="export-variant"
        label={t('submit')}
        isDisabled={!isOnline}
        isLoading={dataExport.isPending}
        onPress={dataExport.mutate}
      />
    </>
  );

  return (
    <Screen tone="parent" title={t('title')} footer={footer}>
      <FormCard icon="folder-zip" introduction={t('introduction')}>
        {CONTENTS.map(({name, icon}) => (
          <View key={name} style={layout.row}>
            <Icon name={icon} color="parentText" />
            <RubyText size={15}>{t(`contents.${name}`)}</RubyText>
          </View>
        ))}
        <Notice tone="warning" message={t('caution')} />
      </FormCard>
    </Screen>
  );
};

export default DataExportScreen;
