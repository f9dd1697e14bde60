title: How the Queen Got Her Power
tier: 1
steps:
  - read: Chess grew from a war game played in India about 1,500 years ago. Its pieces stood for foot soldiers, horses, chariots and elephants.
  - spell: In which country did the game begin?
    answer: India
  - read: It spread to Persia, through the Arab world and into Europe. The board kept its eight rows of eight squares, but the pieces changed.
  - spell: "Eight rows of eight: how many squares is that?"
    answer: 64
    acceptedAnswers: [sixty-four]
  - spell: Spell "board".
    answer: board
  - read: The piece beside the king was once a weak adviser that moved one square at a time. By about 1500 it had become the queen, the strongest piece of all.
  - spell: Which piece is now the strongest?
    answer: queen
    acceptedAnswers: [the queen]
  - spell: If you could change one rule of any game, what would it be?
