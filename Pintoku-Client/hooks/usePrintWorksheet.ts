import {useMutation} from '@tanstack/react-query';
import type {ApiBody} from '../api/ApiClient';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';

export function usePrintWorksheet(body: ApiBody<'createWorksheet'>) {
  const {apiBaseUrl, printer} = useServices();
  const {api} = useSession();
  return useMutation({
    async mutationFn() {
      const {url} = await api.request('createWorksheet', {body});
      await printer.printPage(apiBaseUrl + url);
    },
  });
}
