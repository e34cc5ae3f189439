import type {App, AppDependencies} from './dependencies.js';

const APPLICATION_ID = 'app.duskreel';

/** Each file lets its platform open /title/... links in the app. An unconfigured one is a 404. */
export function addAppLinkRoutes(app: App, {config}: AppDependencies): void {
  if (config.ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', context =>
      context.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
          },
        },
      ]),
    );
  }
  if (config.APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', context =>
      context.json({
        applinks: {
          details: [
            {
              appIDs: [`${config.APPLE_TEAM_ID}.${APPLICATION_ID}`],
              components: [{'/': '/title/*'}],
            },
          ],
        },
      }),
    );
  }
}
