export const more = {
  title: 'More',
  settings: 'Settings',
};
