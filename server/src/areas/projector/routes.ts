import {defineRoute, type Area} from '../../platform/http/route';
import {findProjectorContent} from './content';
import {renderProjectorPage} from './page';

export function createProjectorArea(): Area {
  return {
    routes: [
      defineRoute('getProjectorPage', async ({database, input, now}) => {
        const content = await findProjectorContent(database, input.token, now);
        return (_request, response) => {
          response
            .status(content ? 200 : 404)
            .send(renderProjectorPage(content));
        };
      }),
    ],
  };
}
