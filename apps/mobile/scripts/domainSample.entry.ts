/** The Metro entry point of the bundle that bundleNative.ts executes. */
import { runDomainSample } from './domainSample.ts';

Object.assign(globalThis, { summary: runDomainSample() });
