/** Kysely's file migration provider, which the app never uses, imports a computed path. Hermes rejects that. */
const dropComputedImport = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (path.node.callee.type === 'Import' && /kysely.+file-migration-provider/.test(filename)) {
        path.replaceWith(template.expression.ast`Promise.reject(new Error('Not available in the app'))`);
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [dropComputedImport],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
