import path from 'node:path';

import { type AnyBuildPhase, PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

import { IOS_DIRECTORY, type TargetName } from './projectFiles';

export const xcodeProject = XcodeProject.open(
  path.join(IOS_DIRECTORY, 'Alongside.xcodeproj/project.pbxproj'),
);

export function getTarget(targetName: TargetName): PBXNativeTarget {
  const target = xcodeProject.rootObject.props.targets.find(
    (candidate) => candidate.props.name === targetName,
  );
  if (!target || !PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no native target named ${targetName}`);
  }
  return target;
}

/** Returns the sorted paths of the files in `buildPhase`, relative to ios/. */
export function listBuildPhaseFiles(buildPhase: AnyBuildPhase): string[] {
  return buildPhase.props.files
    .map((buildFile) => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map((reference) => path.relative(IOS_DIRECTORY, reference.getRealPath()))
    .sort();
}
