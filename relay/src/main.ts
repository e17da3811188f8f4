import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import { modelConfigSchema } from './config/modelConfig';
import { parseEnvironment } from './config/parseEnvironment';
import { serverConfigSchema } from './config/serverConfig';
import { storeConfigSchema } from './config/storeConfig';
import { OpenAiModelClient } from './model/OpenAiModelClient';
import { AppStoreVerifier } from './purchases/AppStoreVerifier';
import { PlayStoreVerifier } from './purchases/PlayStoreVerifier';
import { RoutingVerifier } from './purchases/RoutingVerifier';
import { runRelay } from './runRelay';

const configSchema = modelConfigSchema.and(storeConfigSchema).and(serverConfigSchema);

runRelay(() => {
  const config = parseEnvironment(configSchema, process.env);
  return {
    config,
    modelClient: new OpenAiModelClient(config),
    purchaseVerifier: new RoutingVerifier({
      appStore: new AppStoreVerifier(config, AppStoreServerAPIClient),
      playStore: new PlayStoreVerifier(config, fetch),
    }),
  };
});
