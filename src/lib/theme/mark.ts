/** The geometry of the Basta mark, shared by the component and the script that draws the icons. */
export const mark = {
  size: 64,
  outerAwning:
    'M17.5 10H25.6L23 26a7 7 0 0 1-16 0v-1L14.4 12a3.5 3.5 0 0 1 3.1-2Z' +
    'M46.5 10H38.4L41 26a7 7 0 0 0 16 0v-1L49.6 12a3.5 3.5 0 0 0-3.1-2Z',
  centerAwning: 'M27.4 10h9.2L39.2 26a7.2 7.6 0 0 1-14.4 0Z',
  arrows: 'M44 42H20m4.5-4.5L20 42l4.5 4.5M20 51.5h24m-4.5-4.5L44 51.5l-4.5 4.5',
  arrowStrokeWidth: 3.6,
};
