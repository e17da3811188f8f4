import { modelConfigSchema } from '../relay/src/config/modelConfig';
import { parseEnvironment } from '../relay/src/config/parseEnvironment';
import { serverConfigSchema } from '../relay/src/config/serverConfig';
import { OpenAiModelClient } from '../relay/src/model/OpenAiModelClient';
import { runRelay } from '../relay/src/runRelay';
import { FakeModelClient } from './FakeModelClient';
import { FakePurchaseVerifier } from './FakePurchaseVerifier';

/** Long enough to show the typing indicator. */
const SAMPLE_DELAY_MS = 700;

runRelay(() => ({
  config: parseEnvironment(serverConfigSchema, process.env),
  modelClient: process.env.MODEL_BASE_URL
    ? new OpenAiModelClient(parseEnvironment(modelConfigSchema, process.env))
    : new FakeModelClient(SAMPLE_DELAY_MS),
  purchaseVerifier: new FakePurchaseVerifier(),
}));
