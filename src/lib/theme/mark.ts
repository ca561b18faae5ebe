/** The geometry of the Basta mark, shared by the component and the script that draws the icons. */
export const mark = {
  size: 64,
  outerAwning:
    'M17.5 8H25.6L23 22.5a7.5 7.5 0 0 1-15 0L14.4 10a3.5 3.5 0 0 1 3.1-2Z' +
    'M46.5 8H38.4L41 22.5a7.5 7.5 0 0 0 15 0L49.6 10a3.5 3.5 0 0 0-3.1-2Z',
  centerAwning: 'M27.2 8h9.6l2.6 14.5a7.4 7.5 0 0 1-14.8 0Z',
  arrows: 'M42 40.5H19m4.2-4.2L19 40.5l4.2 4.2M22 51h23m-4.2-4.2L45 51l-4.2 4.2',
  arrowStrokeWidth: 3.6,
};
