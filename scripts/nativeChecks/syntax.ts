import assert from 'node:assert/strict';
import { it } from 'node:test';
import Parser from 'web-tree-sitter';
import { findFiles, readText, readXml } from './files';

const SOURCES_BY_LANGUAGE = {
  kotlin: findFiles('android/app/src', /\.kt$/),
  swift: findFiles('ios/Breachbell', /\.swift$/),
  ruby: ['ios/Podfile'],
};

function findErrorLines(node: Parser.SyntaxNode): number[] {
  if (!node.hasError) {
    return [];
  }
  const childErrorLines = node.children.flatMap(findErrorLines);
  return childErrorLines.length > 0
    ? childErrorLines
    : [node.startPosition.row + 1];
}

for (const [language, paths] of Object.entries(SOURCES_BY_LANGUAGE)) {
  it(`parses the ${language} sources`, async () => {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(
      await Parser.Language.load(
        require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
      ),
    );

    const errorLocations = paths.flatMap((path) =>
      findErrorLines(parser.parse(readText(path)).rootNode).map(
        (line) => `${path}:${line}`,
      ),
    );

    assert.deepEqual(errorLocations, []);
  });
}

it('parses the manifest, resources, property lists and storyboard', () => {
  for (const path of [
    ...findFiles('android/app/src', /\.xml$/),
    ...findFiles('ios/Breachbell', /\.(plist|storyboard|xcprivacy)$/),
    ...findFiles('ios/Breachbell.xcodeproj', /\.xcscheme$/),
  ]) {
    assert.doesNotThrow(() => readXml(path), path);
  }
});
