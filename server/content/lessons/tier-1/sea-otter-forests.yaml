title: Keepers of the Kelp
tier: 1
steps:
  - read: Sea otters live in cold water with no blubber. They rely on the thickest fur of any animal, which traps a layer of air against the skin.
  - spell: What does an otter's fur trap?
    answer: air
  - read: To stay warm, an otter eats about a quarter of its weight each day. It floats on its back and cracks shells against a rock.
  - spell: About how many pounds of food does a 40-pound otter eat a day?
    answer: 10
    acceptedAnswers: [ten]
  - spell: Spell "otter".
    answer: otter
  - read: Otters eat sea urchins, and urchins eat a giant seaweed called kelp. Where otters return, underwater forests often grow back too.
  - spell: Which seaweed do otters help protect?
    answer: kelp
  - spell: Who or what makes a bigger difference than people notice?
