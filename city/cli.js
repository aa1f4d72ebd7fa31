import { exitWithReason } from '@kinbite/server/setupError.js';
import { program } from 'commander';
import { mapCommand, setupCommand } from './map/command.js';
import { placesCommand } from './places/command.js';

await program
  .name('npm run city --')
  .description('Launches a city from open data, or refreshes it. See docs/launch-a-city.md.')
  .addCommand(setupCommand)
  .addCommand(mapCommand)
  .addCommand(placesCommand)
  .parseAsync()
  .catch(exitWithReason);
