/** The geometry of the Basta mark, shared by the component and the script that draws the icons. */
export const mark = {
  size: 64,
  outerAwning:
    'M17.5 8H25.6L23 22.5a7.5 7.5 0 0 1-15 0L14.4 10a3.5 3.5 0 0 1 3.1-2Z' +
    'M46.5 8H38.4L41 22.5a7.5 7.5 0 0 0 15 0L49.6 10a3.5 3.5 0 0 0-3.1-2Z',
  centerAwning: 'M27.2 8h9.6l2.6 14.5a7.4 7.5 0 0 1-14.8 0Z',
  arrows: 'M42 39H19m4.5-4.5L19 39l4.5 4.5M22 50h23m-4.5-4.5L45 50l-4.5 4.5',
  arrowStrokeWidth: 3.6,
};
