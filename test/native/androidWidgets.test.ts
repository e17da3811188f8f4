import { readFileSync } from 'node:fs';

import { ZONES } from '@domain/zone';

import { listProjectFiles, readProjectFile } from './android/projectFiles';
import { readXmlElements } from './android/xmlElements';

/** The views that RemoteViews inflates on API 24. Any other, even View or Space, throws. */
const REMOTE_VIEW_TAGS = [
  'AdapterViewFlipper',
  'AnalogClock',
  'Button',
  'Chronometer',
  'FrameLayout',
  'GridLayout',
  'GridView',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'ListView',
  'ProgressBar',
  'RelativeLayout',
  'StackView',
  'TextClock',
  'TextView',
  'ViewFlipper',
  'ViewStub',
];

function matchFirstGroups(source: string, pattern: RegExp): (string | undefined)[] {
  return [...source.matchAll(pattern)].map(([, group]) => group);
}

describe('Android widgets', () => {
  it.each(listProjectFiles(/^res\/layout.*\/widget_/))(
    '%s uses only views that RemoteViews allows',
    (filePath) => {
      const unsupportedTags = readXmlElements(filePath)
        .map(({ tagName }) => tagName)
        .filter((tagName) => tagName !== 'include' && !REMOTE_VIEW_TAGS.includes(tagName));

      expect(unsupportedTags).toEqual([]);
    },
  );

  it('declares a WidgetZone for every zone', () => {
    const source = readProjectFile('java/app/alongside/widget/WidgetZone.kt');

    expect(matchFirstGroups(source, /[A-Z]+\("(\w+)"/g)).toEqual(ZONES);
  });

  describe('parseSnapshot', () => {
    const kotlinSource = readProjectFile('java/app/alongside/widget/WidgetSnapshot.kt');
    const typeScriptSource = readFileSync(require.resolve('@domain/widgetSnapshot'), 'utf8');
    const declaredKeys = matchFirstGroups(typeScriptSource, /^ +(\w+): /gm);

    it.each(matchFirstGroups(kotlinSource, /\.get\w+\("(\w+)"\)/g))(
      'reads the key %s, which widgetSnapshot.ts declares',
      (key) => {
        expect(declaredKeys).toContain(key);
      },
    );
  });
});
