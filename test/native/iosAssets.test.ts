import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  extractMatches,
  IOS_DIRECTORY,
  listIosFiles,
  readIosFile,
  readTargetSource,
  TARGET_NAMES,
  type TargetName,
} from './ios/projectFiles';
import { readPropertyList } from './ios/propertyList';

const PNG_COLOR_TYPE_RGB = 2;

function listAssetDirectories(pattern: RegExp): string[] {
  return TARGET_NAMES.flatMap((targetName) => listIosFiles(targetName, pattern));
}

function listAssetNames(targetName: TargetName, pattern: RegExp): string[] {
  return listIosFiles(targetName, pattern).map((directory) => path.parse(directory).name);
}

function readPngHeader(filePath: string) {
  const bytes = readFileSync(path.join(IOS_DIRECTORY, filePath));
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

describe('the asset catalogs', () => {
  it.each(listAssetDirectories(/\.(imageset|appiconset)$/))(
    'list exactly the files in %s',
    (directory) => {
      const contents = readIosFile(`${directory}/Contents.json`);

      expect(extractMatches(contents, /"filename" ?: "(.+?)"/g)).toEqual(
        listIosFiles(directory, /\.(png|svg)$/).map((filePath) => path.basename(filePath)),
      );
    },
  );

  it.each(listAssetDirectories(/\.colorset$/))('have a dark value in %s', (directory) => {
    const { colors } = JSON.parse(readIosFile(`${directory}/Contents.json`));

    expect(colors).toContainEqual(
      expect.objectContaining({ appearances: [{ appearance: 'luminosity', value: 'dark' }] }),
    );
  });

  it('have a 1024-pixel app icon without an alpha channel', () => {
    expect(readPngHeader('Alongside/Images.xcassets/AppIcon.appiconset/AppIcon.png')).toEqual({
      width: 1024,
      height: 1024,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  });

  it("contain the launch screen's colour and image", () => {
    const launchScreen = readPropertyList('Alongside/Info.plist').UILaunchScreen as {
      UIColorName: string;
      UIImageName: string;
    };

    expect(listAssetNames('Alongside', /\.colorset$/)).toContain(launchScreen.UIColorName);
    expect(listAssetNames('Alongside', /\.imageset$/)).toContain(launchScreen.UIImageName);
  });
});

describe('the widget views', () => {
  const widgetSource = readTargetSource('AlongsideWidgets', /\.swift$/);

  it('use exactly the colours in the catalog', () => {
    expect(extractMatches(widgetSource, /Color\("(\w+)"\)/g)).toEqual(
      listAssetNames('AlongsideWidgets', /\.colorset$/),
    );
  });

  it('use exactly the icons in the catalog', () => {
    expect(extractMatches(widgetSource, /Image\(decorative: "(\w+)"\)/g)).toEqual(
      listAssetNames('AlongsideWidgets', /\.imageset$/),
    );
  });

  it('use exactly the fonts that the extension registers', () => {
    const fontNames = extractMatches(widgetSource, /Font\.custom\("(.+?)"/g);

    expect(fontNames.map((fontName) => `${fontName}.ttf`)).toEqual(
      readPropertyList('AlongsideWidgets/Info.plist').UIAppFonts,
    );
  });
});
