import { Controller, Get, Header, Headers } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { ServerConfig } from '../../config/server-config.ts';
import { requireFound } from '../../errors/api-error.ts';
import { Public } from '../../http/route-decorators.ts';
import { CONTENT_SECURITY_POLICY, renderLandingPage } from './landing-page.ts';
import { selectLanguage } from './landing.texts.ts';

/** The app's bundle identifier and package name. */
const APPLICATION_ID = 'app.kinyard';

/** What a browser or a phone's system fetches for an invitation link. */
@Controller()
@ApiExcludeController()
export class LandingController {
  constructor(private readonly config: ServerConfig) {}

  @Get('join')
  @Public()
  @Header('content-type', 'text/html; charset=utf-8')
  @Header('content-security-policy', CONTENT_SECURITY_POLICY)
  @Header('referrer-policy', 'no-referrer')
  @Header('vary', 'accept-language')
  getLandingPage(@Headers('accept-language') acceptLanguage?: string) {
    return renderLandingPage(selectLanguage(acceptLanguage), this.config.settings);
  }

  @Get('.well-known/apple-app-site-association')
  @Public()
  getAppleAssociation() {
    const teamId = requireFound(this.config.settings.APPLE_TEAM_ID, 'APPLE_TEAM_ID');
    const appIDs = [`${teamId}.${APPLICATION_ID}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': '/join' }] }] } };
  }

  @Get('.well-known/assetlinks.json')
  @Public()
  listAndroidAssetLinks() {
    const fingerprints = this.config.settings.ANDROID_CERT_FINGERPRINTS;
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: fingerprints,
    };
    const statement = { relation: ['delegate_permission/common.handle_all_urls'], target };
    return fingerprints.length > 0 ? [statement] : [];
  }
}
