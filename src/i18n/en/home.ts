export const home = {
  title: 'Home',
  welcome: 'Welcome home, {{name}}',
};
