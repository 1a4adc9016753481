const OURS = '^(apps|packages|dev|e2e|tools)/';
const TESTS = '\\.test\\.tsx?$';

const mayImport = (folder, ...allowed) => ({
  name: `imports-of-${folder.replace('/', '-')}`,
  severity: 'error',
  from: { path: `^${folder}/` },
  to: { path: OURS, pathNot: `^(${[folder, ...allowed].join('|')})/` },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    mayImport('packages/api'),
    mayImport('packages/intake', 'packages/api'),
    mayImport('packages/reviewer', 'packages/api'),
    mayImport('packages/law', 'packages/api'),
    mayImport('apps/mobile', 'packages/api', 'packages/law'),
    mayImport('apps/server', 'packages'),
    {
      name: 'pure-packages',
      severity: 'error',
      from: { path: '^packages/(api|reviewer|law)/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev|e2e)/.*(dist|public|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
