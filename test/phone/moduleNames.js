import babel from '@babel/core';
import { createNodeResolver } from 'eslint-plugin-import-x';

const { transformFileSync, traverse, types } = babel;

/** With its types stripped, so that a name that exists only as a type does not count. */
const parse = file =>
  transformFileSync(file, {
    ast: true,
    code: false,
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { disableImportExportTransform: true, enableBabelRuntime: false },
      ],
    ],
  }).ast;

/** Finds the file that Metro would. */
export const resolverFor = platform => {
  const resolver = createNodeResolver({
    mainFields: ['react-native', 'browser', 'main'],
    conditionNames: ['react-native', 'import', 'default'],
    extensions: ['.js', '.ts', '.tsx'].flatMap(end => [`.${platform}${end}`, `.native${end}`, end]),
  });
  return (source, from) => resolver.resolve(source, from).path;
};

/** Each `{source, name}` that a file takes by `import` or by a destructured `require`. */
export const importsOf = file => {
  const found = [];
  traverse(parse(file), {
    'ImportSpecifier|ImportDefaultSpecifier': ({ node, parent }) => {
      found.push({ source: parent.source.value, name: node.imported?.name ?? 'default' });
    },
    VariableDeclarator: ({ node: { id, init }, scope }) => {
      if (init?.callee?.name !== 'require') return;
      // The preset has turned the destructuring into reads from one variable.
      for (const { parent } of scope.getBinding(id.name).referencePaths) {
        found.push({ source: init.arguments[0].value, name: parent.property.name });
      }
    },
  });
  return found;
};

const commonJsExports = ({ left, right }) => {
  if (!left) return [];
  if (left.object?.name === 'exports') return [left.property.name, ...commonJsExports(right)];
  if (!types.matchesPattern(left, 'module.exports')) return [];
  return ['default', ...(right.properties ?? []).map(({ key }) => key.name)];
};

export const exportsOf = (file, resolve) =>
  parse(file).program.body.flatMap(({ type, source, declaration, specifiers, expression }) => {
    if (type === 'ExportDefaultDeclaration') return ['default'];
    // The second form is how TypeScript compiles the first.
    if (type === 'ExportAllDeclaration' || expression?.callee?.name === '__exportStar') {
      const { value } = source ?? expression.arguments[0].arguments[0];
      return exportsOf(resolve(value, file), resolve).filter(name => name !== 'default');
    }
    if (type === 'ExportNamedDeclaration') {
      return declaration
        ? Object.keys(types.getOuterBindingIdentifiers(declaration))
        : specifiers.map(({ exported }) => exported.name);
    }
    return expression ? commonJsExports(expression) : [];
  });
