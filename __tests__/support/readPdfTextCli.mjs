// Reads a PDF from stdin and prints each page's size and lines of text as JSON.
import {buffer} from 'node:stream/consumers';
import {getDocumentProxy} from 'unpdf';

const getX = item => item.transform[4];
const getY = item => Math.round(item.transform[5]);

// Lines follow positions on the page, so text that overflows shows up out of order.
const readPage = async page => {
  const {items} = await page.getTextContent();
  const sortedItems = items
    .filter(item => item.str.trim() !== '')
    .sort(
      (first, second) =>
        getY(second) - getY(first) || getX(first) - getX(second),
    );
  const lines = [...new Set(sortedItems.map(getY))].map(y =>
    sortedItems
      .filter(item => getY(item) === y)
      .map(item => item.str)
      .join(' '),
  );
  const [, , width, height] = page.view.map(Math.round);
  return {width, height, lines};
};

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)));
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await readPage(await pdf.getPage(pageNumber)));
}
console.log(JSON.stringify(pages));
