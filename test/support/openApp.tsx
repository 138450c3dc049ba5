import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';

import { ServicesContext } from '../../contexts/ServicesContext';
import { deviceServices } from '../../services/device';
import { memoryServices } from './memoryServices';

configure({ asyncUtilTimeout: 20_000 });

/** Opens the whole app on a native preset, with its storage in memory. */
export function openApp(initialUrl = '/', overrides = {}) {
  const services = {
    ...deviceServices,
    ...memoryServices(),
    readAsset: async (path) => new Uint8Array(readFileSync(path)),
    ...overrides,
  };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl, wrapper });
  return services;
}
