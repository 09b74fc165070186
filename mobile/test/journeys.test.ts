import { readdirSync } from 'node:fs';
import path from 'node:path';

// Jest would load React Native and the whole app again for each file, which costs more than most
// files' tests. `npm run test:phone -- -t bills` runs one of them.

for (const file of readdirSync(path.join(__dirname, 'journeys'))) {
  describe(path.basename(file, '.test.tsx'), () => void jest.requireActual(`./journeys/${file}`));
}
