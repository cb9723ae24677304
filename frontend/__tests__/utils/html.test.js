import { htmlDocument } from '../../utils/html';

test('Given markup in every text of a page, when it is written, then all of it stays text', () => {
  const name = '<b>Dawn</b> & "Mũthoni"';
  const columns = [{ key: 'name', title: name, format: (value) => value }];
  const table = { columns, rows: [{ name }], totals: { name } };
  const html = htmlDocument({
    title: name,
    company: name,
    sections: [{ heading: name, details: [[name, name]], note: name, ...table }],
  });

  expect(html).not.toContain('<b>');
  expect(html.split('&lt;b&gt;Dawn&lt;/b&gt; &amp; &quot;Mũthoni&quot;').length - 1).toBe(10);
});
