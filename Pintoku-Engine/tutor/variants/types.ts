/** The problem with one change. */
export interface Variant {
  text: string;
  /** Markup that names the change, to stand before なら. */
  description: string;
}
