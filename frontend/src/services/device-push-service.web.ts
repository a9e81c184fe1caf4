// Web push needs a vendor's key and a service worker. An open page gets alerts from the socket.
export { unsupportedPushService as devicePushService } from './push-service';
