// A Babel plugin that gives Jest what Metro has built in: `require.context(folder, true, pattern)`.
const { readdirSync } = require('node:fs');
const { dirname, join, sep } = require('node:path');

module.exports = () => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [{ value: folder }, , { pattern }] = call.node.arguments;
      if (!folder) return;

      const loaders = readdirSync(join(dirname(filename), folder), { recursive: true })
        .map((path) => `./${path.replaceAll(sep, '/')}`)
        .filter((key) => new RegExp(pattern).test(key))
        .map((key) => `'${key}': () => require('${folder}/${key}')`);
      call.replaceWithSourceString(
        `((all) => Object.assign((key) => all[key](), { keys: () => Object.keys(all) }))({ ${loaders} })`,
      );
    },
  },
});
