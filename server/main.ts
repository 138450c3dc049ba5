import { exitWithError, serve } from './serve';

serve(process.env).catch(exitWithError);
