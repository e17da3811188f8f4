import { MANIFEST_PATH, readProjectFile } from './android/projectFiles';
import { readXmlElements } from './android/xmlElements';

const COMPONENT_TAGS = ['application', 'activity', 'receiver', 'service', 'provider'];

describe('AndroidManifest.xml', () => {
  const elements = readXmlElements(MANIFEST_PATH).filter(
    ({ attributes }) => attributes['tools:node'] !== 'remove',
  );
  const relativeClassNames = elements
    .filter(({ tagName }) => COMPONENT_TAGS.includes(tagName))
    .map(({ attributes }) => attributes['android:name'] ?? '');

  it.each(relativeClassNames)('names the class %s, which exists', (relativeClassName) => {
    const segments = `app.alongside${relativeClassName}`.split('.');
    const className = segments.pop();

    const source = readProjectFile(`java/${segments.join('/')}/${className}.kt`);

    expect(source).toContain(`package ${segments.join('.')}\n`);
    expect(source).toMatch(new RegExp(`^class ${className}\\b`, 'm'));
  });

  it('registers the alongside URL scheme', () => {
    expect(elements).toContainEqual({
      tagName: 'data',
      attributes: { 'android:scheme': 'alongside' },
    });
  });

  it('excludes app data from backup and device transfer', () => {
    const application = elements.find(({ tagName }) => tagName === 'application');

    expect(application?.attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});
