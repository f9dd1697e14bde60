title: The Puzzle of the Wombat
tier: 1
steps:
  - read: Wombats are stocky Australian animals that dig long tunnels. A mother's pouch opens toward the rear, so it does not fill with dirt as she digs.
  - spell: Spell "pouch".
    answer: pouch
  - read: They are the only animals known to leave droppings shaped like a cube, each with six sides. Wombats mark rocks and logs with them, and the flat sides may stop them from rolling off.
  - spell: What shape are the droppings?
    answer: cube
    acceptedAnswers: [a cube, cubes]
  - spell: How many sides does that shape have?
    answer: 6
    acceptedAnswers: [six]
  - read: Engineers found the cause. The gut has stiff parts and stretchy parts, and their uneven squeezing forms the corners. Factories might one day borrow the trick.
  - spell: Which body part forms the corners?
    answer: gut
    acceptedAnswers: [the gut, intestine, intestines]
  - spell: What odd question do you think deserves serious study?
