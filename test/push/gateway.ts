// Files under src/ may not import dev/, so their tests take the fake from here.
export { emitPushMessage, fakePushGateway } from '../../dev/fake-push-gateway';
