title: Letters That Move
tier: 2
steps:
  - read: Copying a book by hand could take a year. Around 1040, a craftsman in China named Bi Sheng made separate clay characters that could be arranged, printed and used again.
  - spell: In which country did Bi Sheng live?
    answer: China
  - read: Printers in Korea later cast their type in metal. Their book Jikji, from 1377, is the oldest surviving one made that way.
  - spell: In what year was Jikji printed?
    answer: 1377
  - read: Around 1450, Johannes Gutenberg combined metal letters, oily ink and a screw press in Germany. Within fifty years, Europe had millions of books.
  - spell: In which country did Gutenberg build his press?
    answer: Germany
  - spell: Spell "letters".
    answer: letters
  - read: Ideas could now travel faster than any ruler could stop them. Every page was still set one letter at a time.
  - spell: Which of your ideas would you want a million people to read?
