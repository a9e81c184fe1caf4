// A phone has real permissions. The fake that logs sends is the server's, at GET /dev/pushes.
export { devicePushService as devPushService } from '@/services/device-push-service';
