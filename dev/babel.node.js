/** Babel options for code that runs in Node, which lacks only Metro's extensionless imports. */
module.exports = {
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};
