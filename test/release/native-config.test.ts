import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));

let config;

// Introspection runs the config plugins as prebuild does, without writing the native projects.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  config = JSON.parse(stdout);
});

describe('Android', () => {
  function getManifest() {
    return config._internal.modResults.android.manifest.manifest;
  }

  function getFilterValues(action, attribute) {
    const [mainActivity] = getManifest().application[0].activity;
    return mainActivity['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.map((data) => data.$[`android:${attribute}`]));
  }

  it.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])('%s accepts every invoice format', (action) => {
    expect(getFilterValues(action, 'mimeType')).toEqual(
      expect.arrayContaining([
        'application/pdf',
        'application/ofd',
        'application/octet-stream',
        'text/xml',
        'application/zip',
        'image/*',
      ]),
    );
  });

  it('"Open with" accepts content URIs', () => {
    expect(getFilterValues('VIEW', 'scheme')).toContain('content');
  });

  it('removes the microphone permission that the camera libraries declare', () => {
    expect(getManifest()['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  it('"Open with" accepts every invoice format', () => {
    const { CFBundleDocumentTypes, UTImportedTypeDeclarations } = config.ios.infoPlist;
    const ofdType = UTImportedTypeDeclarations.find((declaration) =>
      declaration.UTTypeTagSpecification['public.filename-extension'].includes('ofd'),
    );

    expect(CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'com.adobe.pdf',
      ofdType.UTTypeIdentifier,
      'public.xml',
      'public.zip-archive',
      'public.image',
    ]);
  });

  it('the app and its share extension have the same app group', () => {
    const [extension] = config.extra.eas.build.experimental.ios.appExtensions;
    const entitlements = { 'com.apple.security.application-groups': ['group.app.shipiao.mobile'] };

    expect(config.ios.entitlements).toMatchObject(entitlements);
    expect(extension.entitlements).toMatchObject(entitlements);
  });

  it('asks only for the camera and photos, in both languages', () => {
    // The dev launcher adds this key and strips it from release builds.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = config.ios.infoPlist;
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.toSorted()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    for (const key of keys) {
      expect(config.locales.en.ios[key]).toContain('Shipiao');
      expect(config.locales['zh-Hans'].ios[key]).toContain('拾票');
    }
  });
});
