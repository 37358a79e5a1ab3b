import axios from 'axios';
import type {SharingService} from '../../services/sharing/SharingService';
import {createElement} from './createElement';

export const browserSharing: SharingService = {
  async shareArchive({url, headers, fileName}) {
    const {data} = await axios.get<Blob>(url, {headers, responseType: 'blob'});
    const href = URL.createObjectURL(data);
    createElement('a', {href, download: fileName}).click();
    URL.revokeObjectURL(href);
  },
};
