import axios from 'axios';
import {printAsync} from 'expo-print';
import {REQUEST_TIMEOUT_MS} from '../../config/api';
import type {Printer} from './Printer';

/** In points. iOS takes the margins from here, and Android from the page's `@page` rule. */
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: {top: 34, right: 34, bottom: 34, left: 34},
};
/** iOS rejects with it when the print sheet is dismissed. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const nativePrinter: Printer = {
  async printPage(url) {
    const {data: html} = await axios.get<string>(url, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    await printAsync({html, ...A4_PAGE}).catch(error => {
      if (error.code !== CANCELLED_ERROR_CODE) {
        throw error;
      }
    });
  },
};
