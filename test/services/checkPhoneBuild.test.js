import path from 'node:path';
import {findMissingLinks} from '../../scripts/phone/checkAutolinking';
import {findDevelopmentSources} from '../../scripts/phone/checkReleaseBundle';
import {PROJECT_DIRECTORY} from '../../scripts/phone/project';

test('names a package that only one platform links', () => {
  const config = {
    project: {android: {}, ios: {}},
    dependencies: {'srt-engine': {platforms: {android: null, ios: {}}}},
  };

  expect(findMissingLinks(config, ['srt-engine'])).toEqual(['srt-engine on android']);
});

test('names a missing phone project', () => {
  expect(findMissingLinks({project: {android: {}, ios: null}}, [])).toEqual(['the ios project']);
});

test("finds the project's development files among the sources of a bundle", () => {
  const sourcePaths = ['index.js', 'dev/start.js', 'node_modules/joi/test/index.js'].map(file =>
    path.join(PROJECT_DIRECTORY, file),
  );

  expect(findDevelopmentSources(sourcePaths)).toEqual(['dev/start.js']);
});
