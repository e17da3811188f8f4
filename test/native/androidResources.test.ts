import { XMLValidator } from 'fast-xml-parser';

import { listProjectFiles, readProjectFile } from './android/projectFiles';
import { listDefinedResources, listReferencedResources } from './android/resources';
import { readXmlElements } from './android/xmlElements';

function listColorNames(directory: string): (string | undefined)[] {
  return readXmlElements(`res/${directory}/colors.xml`)
    .filter(({ tagName }) => tagName === 'color')
    .map(({ attributes }) => attributes.name);
}

describe('Android resources', () => {
  const definedResources = listDefinedResources();
  const referencingPaths = listProjectFiles(/\.(kt|xml)$/).filter(
    (filePath) => listReferencedResources(filePath).length > 0,
  );

  it.each(listProjectFiles(/\.xml$/))('%s is well-formed XML', (filePath) => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
  });

  it.each(referencingPaths)('%s references only resources that exist', (filePath) => {
    const missingResources = listReferencedResources(filePath).filter(
      (resource) => !definedResources.includes(resource),
    );

    expect(missingResources).toEqual([]);
  });

  it('gives every colour except icon_background a dark value', () => {
    const themedNames = listColorNames('values').filter((name) => name !== 'icon_background');

    expect(listColorNames('values-night')).toEqual(themedNames);
  });

  it('keeps ic_notification from resource shrinking', () => {
    expect(listReferencedResources('res/raw/app_alongside_keep.xml')).toContain(
      'drawable/ic_notification',
    );
  });
});
