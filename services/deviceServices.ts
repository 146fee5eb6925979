import type { DeviceServices } from '../types/device';

let deviceServices: DeviceServices | undefined;

export function setDeviceServices(services: DeviceServices): void {
  deviceServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!deviceServices) throw new Error('getDeviceServices was called before createApp.');
  return deviceServices;
}
