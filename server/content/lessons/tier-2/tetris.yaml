title: Seven Falling Shapes
tier: 2
steps:
  - read: In the mid-1980s, Alexey Pajitnov was a programmer in Moscow. His computer could not show graphics, so he built a puzzle game out of text brackets.
  - spell: In which city did he work?
    answer: Moscow
  - spell: Spell "puzzle".
    answer: puzzle
  - read: Every piece is made of four squares, and there are just seven shapes. He named the game Tetris, joining the Greek for four with his favorite sport, tennis.
  - spell: Which sport is hidden in the name?
    answer: tennis
  - read: A full row vanishes, so successes disappear while mistakes pile up. The game spread on copied disks and went on to sell hundreds of millions of copies.
  - spell: How many squares are in five Tetris pieces?
    answer: 20
    acceptedAnswers: [twenty]
  - spell: What makes a simple game hard to put down?
