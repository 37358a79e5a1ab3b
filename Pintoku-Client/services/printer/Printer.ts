export interface Printer {
  /**
   * Offers the A4 page at `url` for printing. The page must hold its own styles.
   * Resolves also when the user cancels.
   */
  printPage(url: string): Promise<void>;
}
