import { TurboModuleRegistry } from 'react-native';

/** Registers native modules by name. Call it before the library is required. */
export function mockTurboModules(modulesByName) {
  for (const methodName of ['get', 'getEnforcing']) {
    const getModule = TurboModuleRegistry[methodName];
    jest
      .spyOn(TurboModuleRegistry, methodName)
      .mockImplementation(name => modulesByName[name] ?? getModule(name));
  }
}
