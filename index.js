import { deviceAdapters } from '@/adapters';
import { registerApp } from '@/lib/registerApp';

registerApp(deviceAdapters);
