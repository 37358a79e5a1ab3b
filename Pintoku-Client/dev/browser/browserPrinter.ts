import type {Printer} from '../../services/printer/Printer';

/** Opens the page in a tab, where it has its own print button. */
export const browserPrinter: Printer = {
  async printPage(url) {
    if (!window.open(url)) {
      throw new Error('The browser blocked the new tab');
    }
  },
};
