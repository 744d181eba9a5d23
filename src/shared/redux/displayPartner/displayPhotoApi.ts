import { baseApi } from '../../api/baseApi';
import { downloadFile } from '../../api/downloadFile';
import { isRequestError } from '../../api/RequestError';
import type { FileContent } from '../../../services/fileSharing/FileSharing';
import type { AppDispatch } from '../AppThunk';

/** The photo needs the access token and its refresh, so it loads through the API client instead of an Image's URL. */
export const { useDownloadDisplayPhotoQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadDisplayPhoto: build.query<FileContent, string>({
      queryFn: async (photoUrl, { dispatch }) => {
        try {
          return { data: await (dispatch as AppDispatch)(downloadFile('shelf.jpg', photoUrl)) };
        } catch (error) {
          if (isRequestError(error)) {
            return { error };
          }
          throw error;
        }
      },
    }),
  }),
});
