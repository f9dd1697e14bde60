title: The King Who Changed the Price of Gold
tier: 1
steps:
  - read: Mansa Musa ruled Mali, a West African empire that grew rich by trading gold and salt across the Sahara.
  - spell: Which empire did he rule?
    answer: Mali
  - read: In 1324 he set out for Mecca with thousands of people. He gave away so much gold in Cairo that its value there was said to stay low for years.
  - spell: In what year did he set out?
    answer: 1324
  - spell: In which city did gold lose value?
    answer: Cairo
  - read: He came home with scholars and books. His city of Timbuktu grew into a center of learning, where families still guard handwritten works on law, medicine and the stars.
  - spell: Spell "books".
    answer: books
  - spell: With a fortune to spend on your town, what would you do first?
