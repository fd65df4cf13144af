import { checkBundles } from './bundles';
import { checkConfiguration } from './configuration';

async function checkRelease(): Promise<void> {
  await checkConfiguration();
  console.log('The release configuration closes the network and asks only for what it needs.');
  await checkBundles();
  console.log('Neither bundle holds a stand-in.');
}

void checkRelease();
