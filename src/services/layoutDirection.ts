export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** The direction of the running layout, which changes only with a reload. */
  getDirection(): Direction;
  /** Stores `direction` for later launches and reloads the app. */
  reloadWithDirection(direction: Direction): Promise<void>;
}
