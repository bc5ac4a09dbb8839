const { withAndroidManifest } = require('expo/config-plugins');

const SCHEME = 'whatsapp';

/**
 * From Android 11, `Linking.canOpenURL` sees only the apps that the manifest's <queries> match.
 * A query by scheme matches both WhatsApp and WhatsApp Business.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const queries = manifest.queries ?? [];
    const isDeclared = queries
      .flatMap((query) => query.intent ?? [])
      .some((intent) => intent.data?.[0]?.$['android:scheme'] === SCHEME);
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': SCHEME, 'android:host': 'send' } }],
    };
    if (!isDeclared) manifest.queries = [...queries, { intent: [intent] }];
    return modConfig;
  });
};
