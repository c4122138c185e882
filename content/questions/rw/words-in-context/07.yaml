subskill: Words in Context
questions:
  - id: wic-151
    difficulty: hard
    topic: sauropod air sacs
    passage: |-
      Since lungs almost never fossilize, the question of how sauropod dinosaurs breathed might seem closed to inquiry. It would be a mistake, though, to assume that nothing in the anatomy of so slight a creature as a pigeon could be ______ to that question. The bird’s air sacs leave hollows in its vertebrae, and sauropod vertebrae are riddled with cavities of the same kind.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'extraneous'
        mistake: |-
          Extraneous means irrelevant, which is how a pigeon may seem. But “nothing” already supplies that negative; the mistaken assumption would become that everything about pigeons is relevant.
      - text: 'germane'
        correct: true
      - text: 'analogous'
        mistake: |-
          Analogous means comparable. The pigeon’s bones are comparable to a sauropod’s bones, but the blank links anatomy to a “question,” which it can inform but not resemble.
      - text: 'inimical'
        mistake: |-
          Inimical means harmful or hostile. The inquiry does face an obstacle, but that is the lack of fossil lungs, and the pigeon helps to get around it.
    rationale: |-
      The last sentence shows that pigeon bones offer evidence about sauropod breathing. Now track the negatives: it’s a *mistake* to assume that *nothing* about a pigeon could be ______, so something about it is. Germane, meaning relevant, fits.
      When two negatives surround a blank, cancel them and restate the claim positively before trying the choices.

  - id: wic-152
    difficulty: easy
    topic: Newfoundland Basque whalers
    passage: |-
      In the mid-1500s, Basque whalers sailed to the strait between Newfoundland and Labrador every year without fail. As the industry declined, however, their visits to its harbors became ______: a ship might appear one summer, and then several years might pass before another arrived.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'sporadic'
        correct: true
      - text: 'routine'
        mistake: |-
          Routine means regular and expected. That describes the earlier yearly voyages, but “however” tells you that the pattern changed as whaling declined.
      - text: 'hazardous'
        mistake: |-
          Hazardous means dangerous. Whaling was certainly risky, but the words after the colon concern how often ships came, not what dangers they faced.
      - text: 'secretive'
        mistake: |-
          Secretive means deliberately hidden. Ships were seen less often because fewer of them made the trip, and nothing suggests that crews tried to avoid notice.
    rationale: |-
      “However” sets the later visits against voyages made “every year without fail,” and the colon introduces the new pattern: one ship, then a gap of years. Events that happen only now and then are sporadic.
      A colon after a blank often leads to an example of exactly what the missing word means.

  - id: wic-153
    difficulty: easy
    topic: 'fiction: reunion name tags'
    passage: |-
      The following text is from a short story.
      Lucia had been handing out name tags under the gymnasium lights for two hours, and her feet ached. Still, she greeted each old classmate with a <u>bright</u> “There you are!” and a laugh, as though this were the one person she had been hoping all evening to see.
    stem: |-
      As used in the text, what does the word “bright” most nearly mean?
    choices:
      - text: 'Shiny'
        mistake: |-
          The gymnasium lights might put this meaning in your mind, but the word describes a spoken greeting, which can’t give off or reflect light.
      - text: 'Clever'
        mistake: |-
          A bright student is a clever one. “There you are!” isn’t a witty remark, though; what stands out is the warmth with which Lucia says it.
      - text: 'Colorful'
        mistake: |-
          Name tags could be bright in the sense of vividly colored. Here the word applies to three plain words that Lucia says to everyone.
      - text: 'Cheerful'
        correct: true
    rationale: |-
      “Bright” describes how Lucia says “There you are!” Although her feet ache, she laughs and acts delighted to see each classmate, so her greeting is cheerful.
      With a word that has several meanings, first find what it describes. A bright voice differs from a bright lamp or a bright student.

  - id: wic-154
    difficulty: medium
    topic: yucca moth mutualism
    passage: |-
      A bee that has drunk a flower’s nectar is effectively ______ to what becomes of that flower, and any pollen it delivers is delivered by accident. A female yucca moth has more at stake. She actively packs pollen into the blossom where she lays her eggs, since her larvae will feed on some of the resulting seeds.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'attentive'
        mistake: |-
          Attentive means paying close attention. That suits the moth, which tends the blossom, but the blank describes the bee with which she is contrasted.
      - text: 'resistant'
        mistake: |-
          Resistant means opposed. The bee makes no effort to help the flower, but failing to help is different from working against its pollination.
      - text: 'indifferent'
        correct: true
      - text: 'vulnerable'
        mistake: |-
          Vulnerable means open to harm. If the bee could be hurt by the flower’s fate, it would have much at stake, which the text says of the moth instead.
    rationale: |-
      The moth “has more at stake” because her young need the flower to make seeds. By contrast, the bee already has its meal and pollinates only by accident. It is indifferent to the flower’s fate, meaning unconcerned about it.
      When a text contrasts two subjects, use what you learn about one to predict the word for the other.

  - id: wic-155
    difficulty: hard
    topic: Andean ayni labor
    passage: |-
      Under the Andean custom of *ayni*, a day’s help in the fields is repaid in kind. The work is often festive and seldom resented, and no court enforces the debt. Yet the obligation is no less ______ for being informal. A household may postpone its turn or send a relative instead, but where nobody can bring in a harvest unaided, such maneuvers settle only when and by whom the day will be worked.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ineluctable'
        correct: true
      - text: 'discretionary'
        mistake: |-
          Discretionary means left to one’s own choice. Households have some say over timing and who goes, but they have none over whether the debt is repaid.
      - text: 'onerous'
        mistake: |-
          Onerous means oppressively burdensome. It often describes obligations, but this work is “festive and seldom resented.” The final sentence shows that repayment is certain, not that it is painful.
      - text: 'nebulous'
        mistake: |-
          Nebulous means vague, as informal arrangements often are. But this debt is exact, a day for a day, and “no less…for being” calls for a quality that informality wouldn’t predict.
    rationale: |-
      “No less ______ for being informal” means that the obligation has this quality *despite* going unenforced. The last sentence reveals the quality: households can change when and by whom the work is done, but never *whether* it is done. Ineluctable means inescapable.
      Notice what a word like “only” leaves out. The unstated part is often the clue.

  - id: wic-156
    difficulty: hard
    topic: muqarnas vaults
    passage: |-
      Dekker has spent decades seeking a single geometric rule that would generate every muqarnas, the honeycomb-like vaulting of Islamic architecture. Her critics question neither her sincerity nor her diligence, and some confess to finding the grandeur of the aim stirring. But given how freely builders from Spain to Central Asia improvised, even these admirers consider the undertaking ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'perfunctory'
        mistake: |-
          Perfunctory means done with minimal effort. It supplies the criticism that “but” leads you to expect, yet the critics have already granted Dekker’s diligence.
      - text: 'quixotic'
        correct: true
      - text: 'disingenuous'
        mistake: |-
          Disingenuous means less than honest. You might suspect that of someone who ignores awkward evidence, but no one in the text doubts that Dekker believes in her project.
      - text: 'pedestrian'
        mistake: |-
          Pedestrian means dull and unambitious. A rule may sound dull beside free improvisation, but the people making this judgment find her aim grand and stirring.
    rationale: |-
      The critics concede that the project is sincere, hardworking, and grand. Their objection is that builders improvised, which implies that no single rule exists to be found. A noble pursuit of an unreachable goal is quixotic.
      When several choices are negative, list what the text concedes. The right criticism must leave every concession standing.

  - id: wic-157
    difficulty: easy
    topic: 'fiction: hikers disagree at a fork'
    passage: |-
      The following text is from a short story.
      “The map says left,” Imani insisted, tapping it with her pencil. But Theo was already gazing down the right-hand trail. Somewhere beyond those pines was a waterfall, and its distant rumble seemed to <u>draw</u> him, one small step after another, toward the trees.
    stem: |-
      As used in the text, what does the word “draw” most nearly mean?
    choices:
      - text: 'Sketch'
        mistake: |-
          The map and pencil bring this familiar meaning to mind, but the subject of the verb is a waterfall’s rumble, which can’t make a picture of Theo.
      - text: 'Attract'
        correct: true
      - text: 'Describe'
        mistake: |-
          A writer can draw a character by describing one. The sound tells us nothing about what Theo is like; it makes him move.
      - text: 'Stretch'
        mistake: |-
          To draw something out can mean to lengthen it. Theo isn’t being made longer, though. He is stepping toward something that interests him.
    rationale: |-
      Theo hears the waterfall and starts moving “one small step after another, toward the trees.” The sound is pulling him closer, so “draw” means attract, as when a concert draws a crowd.
      Cover the underlined word, supply your own from the context, and then pick the choice nearest to it.

  - id: wic-158
    difficulty: medium
    topic: public-key cryptography
    passage: |-
      Teachers of cryptography sometimes regret the term “key.” For most students, the word can’t help but ______ the image of a single object that both locks and unlocks. In public-key encryption, however, the key that scrambles a message can be shared with anyone precisely because it is of no use for unscrambling that message.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'dispel'
        mistake: |-
          To dispel is to drive away. Teachers would like to dispel this misleading image, but they regret the word because it does just the opposite.
      - text: 'evoke'
        correct: true
      - text: 'refine'
        mistake: |-
          To refine is to make more exact. The final sentence refines our idea of a key, but the word alone leaves students with their everyday picture.
      - text: 'obscure'
        mistake: |-
          To obscure is to hide. The term may obscure how the encryption works, but the object of this verb is the familiar image, which students see all too clearly.
    rationale: |-
      Teachers regret the term because an ordinary key both locks and unlocks, while a public key only locks. The trouble must be that the word brings the ordinary kind to mind. To evoke an image is to call it up.
      “Can’t help but” looks negative but means “is sure to,” so don’t let it reverse your prediction.

  - id: wic-159
    difficulty: hard
    topic: hybrid seed diffusion
    passage: |-
      Histories of one farming region routinely credit traveling salespeople with the spread of hybrid seed, noting that adoption was highest in the districts they visited most. The argument is easy to follow, Siregar allows, but it is no less ______ for having been so often repeated: company ledgers indicate that salespeople were dispatched chiefly to districts from which orders had already begun to arrive.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'cogent'
        mistake: |-
          Cogent means convincing. The ledgers may seem to confirm a link between visits and sales, but the orders came first, which undercuts the claim that visits caused them.
      - text: 'abstruse'
        mistake: |-
          Abstruse means difficult to understand. Siregar does find fault with the argument, but she grants that it is easy to follow; her complaint concerns its support.
      - text: 'tenuous'
        correct: true
      - text: 'seminal'
        mistake: |-
          Seminal means highly influential, which an often-repeated argument may be. The colon, however, introduces evidence about whether the argument is sound, not about its influence on later historians.
    rationale: |-
      If salespeople went where orders were already coming in, demand may have caused the visits rather than the reverse. That leaves the usual argument tenuous, or weakly supported. “No less ______ for having been so often repeated” says that repetition hasn’t cured this weakness.
      Work out whether the evidence helps or hurts a claim before choosing a word to judge it.

  - id: wic-160
    difficulty: medium
    topic: Lydian electrum
    passage: |-
      When quality is hard to judge, economists argue, a trusted guarantee makes trade easier. The early coins of Lydia, in present-day Turkey, may ______ this principle. They were made of electrum, an alloy whose gold content is difficult to gauge by eye, but a royal stamp would have spared merchants the trouble of testing each piece.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'exemplify'
        correct: true
      - text: 'undermine'
        mistake: |-
          To undermine is to weaken. The uncertain gold content sounds like a problem for the principle, but it is exactly the situation that the principle describes.
      - text: 'overstate'
        mistake: |-
          To overstate is to exaggerate. A stamp could conceivably overstate a coin’s worth, but the text gives no sign that the coins exaggerate the economists’ idea.
      - text: 'circumvent'
        mistake: |-
          To circumvent is to get around. The stamp let merchants circumvent the chore of testing, but in doing so it followed the principle rather than avoiding it.
    rationale: |-
      Line up the principle with the case. Quality that is hard to judge matches the electrum, the trusted guarantee matches the royal stamp, and easier trade matches the merchants’ saved effort. The coins exemplify the principle, or serve as an example of it.
      Always check what the missing verb acts on. Here it’s the principle, not the problem.

  - id: wic-161
    difficulty: easy
    topic: slime mold networks
    passage: |-
      A slime mold has no brain, yet the network of tubes through which it feeds can ______ to new conditions. When food is moved from one spot to another, tubes leading to the old location shrink, while tubes leading to the new one grow thicker.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'object'
        mistake: |-
          To object is to express disapproval. Shrinking tubes might look like a protest, but the network goes along with the change and makes use of it.
      - text: 'contribute'
        mistake: |-
          To contribute to something is to help cause it. The slime mold doesn’t cause the food to be moved; it responds after the move happens.
      - text: 'adapt'
        correct: true
      - text: 'surrender'
        mistake: |-
          To surrender is to give up. Some tubes do wither, but others thicken, so the network as a whole keeps on feeding successfully.
    rationale: |-
      The second sentence shows what the network does when conditions change: it reshapes itself to reach the food’s new location. To change in a way that suits a new situation is to adapt.
      When an example follows the blank, sum up the whole example in a word or two of your own.

  - id: wic-162
    difficulty: medium
    topic: August Wilson’s cycle
    passage: |-
      August Wilson set each of the ten plays in his Century Cycle in a different decade, wrote them out of order, and gave them largely separate casts of characters. The result is nonetheless remarkably ______, thanks to recurring questions about inheritance and to the Pittsburgh neighborhood where nine of the plays unfold.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'eclectic'
        mistake: |-
          Eclectic means made up of widely varied elements. The first sentence leads you to expect that, but “nonetheless” announces a result that defies the expectation.
      - text: 'concise'
        mistake: |-
          Concise means brief. Keeping mostly to one neighborhood limits the setting, but it doesn’t make ten plays covering a century any shorter.
      - text: 'coherent'
        correct: true
      - text: 'conventional'
        mistake: |-
          Conventional means following common practice. Wilson’s method sounds unusual, but shared themes and a shared setting show how his plays resemble one another, not other writers’ plays.
    rationale: |-
      Different decades, a scrambled writing order, and separate casts could have left the cycle feeling scattered. “Nonetheless” says that they didn’t, and the recurring questions and shared setting explain why. A work whose parts hold together as a whole is coherent.
      The best choice satisfies both clues: the contrast before the blank and the reason after it.

  - id: wic-163
    difficulty: hard
    topic: 'fiction: tailor judging a rival'
    passage: |-
      The following text is from a short story.
      Drummond had pronounced the new tailor’s coat a botch from across the street, and he now put on his spectacles and went over it seam by seam, merely to supply himself with particulars. He had not supposed that anything in the lining could <u>check</u> the opinion he was so freely indulging, and it was with real annoyance that he came upon the buttonholes, which were finer than his own.
    stem: |-
      As used in the text, what does the word “check” most nearly mean?
    choices:
      - text: 'Verify'
        mistake: |-
          Going over seams sounds like checking that something is true. But Drummond fully expected the coat to confirm his opinion; the word names what he had *not* supposed possible.
      - text: 'Scrutinize'
        mistake: |-
          To scrutinize is to examine closely, as Drummond does with the coat. The subject of “check,” though, is something in the lining, which can’t examine anything.
      - text: 'Curb'
        correct: true
      - text: 'Betray'
        mistake: |-
          To betray an opinion is to reveal it unintentionally. Drummond has already announced his, and the buttonholes annoy him by contradicting it rather than exposing it.
    rationale: |-
      Drummond is “freely indulging” his scorn and expects to find only more faults. What he did *not* expect was something, like those fine buttonholes, that would hold the scorn back. Here “check” means curb or restrain, as in “keep in check.”
      A scene can suggest one sense of a word while the sentence requires another. Identify the verb’s subject and object.

  - id: wic-164
    difficulty: hard
    topic: marine snow
    passage: |-
      Niemi’s small study of marine snow, the organic debris that drifts toward the seafloor, has won few converts. Her colleagues can find no flaw in the reasoning, nor do they complain that the conclusion is unclear or of little consequence. But they have built careers on the premise that a particle’s size governs its sinking speed, and they would want far more than one season’s data before embracing anything so ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'specious'
        mistake: |-
          Specious means plausible on the surface but actually faulty. The colleagues are skeptical, yet they find no flaw, and more data wouldn’t make them embrace something they knew to be faulty.
      - text: 'anodyne'
        mistake: |-
          Anodyne means bland and unlikely to provoke anyone. A harmless finding might be ignored, but it wouldn’t threaten careers or be held to an especially high standard of proof.
      - text: 'axiomatic'
        mistake: |-
          Axiomatic means taken as self-evidently true. That is how the colleagues treat their own premise about size, whereas the blank describes the conclusion they hesitate to accept.
      - text: 'heterodox'
        correct: true
    rationale: |-
      The text never states Niemi’s conclusion, so infer it. Her colleagues don’t think it illogical, vague, or trivial. They resist because their work rests on a premise about particle size, which her conclusion must therefore contradict. A view that departs from accepted belief is heterodox.
      When a text rules out several objections, look for the one that remains.

  - id: wic-165
    difficulty: easy
    topic: Cairo Geniza
    passage: |-
      Medieval chronicles often give only a vague idea of what everyday goods cost. The merchants’ letters preserved in the Cairo Geniza, a synagogue storeroom in Egypt, are far more ______, recording the exact weights and prices of shipments of flax, pepper, and silk.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'imaginative'
        mistake: |-
          Imaginative means creative or inventive. Pepper and silk may suggest tales of adventure, but the letters are described as recording plain business facts.
      - text: 'precise'
        correct: true
      - text: 'fragile'
        mistake: |-
          Fragile means easily damaged, as old paper often is. The comparison here concerns the information in the documents rather than their physical condition.
      - text: 'general'
        mistake: |-
          General means broad and lacking detail. That fits the chronicles with their “vague idea” of costs, but the letters are presented as the opposite.
    rationale: |-
      The chronicles give “only a vague idea,” while the letters record “exact weights and prices.” The blank needs a word that is the opposite of vague and close to exact, and precise is both.
      In a comparison, circle the describing words on each side. They often hand you a synonym or an antonym for the blank.

  - id: wic-166
    difficulty: medium
    topic: supermarket music tempo
    passage: |-
      When a supermarket switched from fast background music to slow, customers lingered several minutes longer. Analysts Shin and Broussard advise grocers not to expect a windfall, though. The accompanying rise in spending, while observed week after week and too regular to be attributed to chance, was ______ from a business standpoint.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'erratic'
        mistake: |-
          Erratic means irregular and unpredictable. That would be a reason for caution, but the text says that the rise showed up steadily, week after week.
      - text: 'substantial'
        mistake: |-
          Substantial means large. Longer visits might lead you to predict much more spending, but then the analysts would have no reason to lower grocers’ hopes.
      - text: 'coincidental'
        mistake: |-
          Coincidental means happening together by accident. It’s a common objection to studies like this one, but the sentence specifically rules out chance as the explanation.
      - text: 'negligible'
        correct: true
    rationale: |-
      Grocers shouldn’t expect a windfall, or large gain, so something about the rise in spending is disappointing. It was steady and wasn’t due to chance, which leaves its size as the problem. Negligible means too small to matter.
      Keep two questions apart when you read about a study: whether an effect is real and whether it is big.

  - id: wic-167
    difficulty: hard
    topic: 'fiction: postmistress resists a telephone'
    passage: |-
      The following text is from a short story.
      Mrs. Keane had done all that a postmistress lawfully could to halt the coming of the telephone, and she meant to take no notice of it now. Yet there was that in the small voice, arriving across forty miles of bog, which could <u>arrest</u> even her. She bustled about the office as briskly and fearlessly as ever; but three letters went into the wrong bag, and at supper she had every word by heart.
    stem: |-
      As used in the text, what does the word “arrest” most nearly mean?
    choices:
      - text: 'Captivate'
        correct: true
      - text: 'Immobilize'
        mistake: |-
          “Arrest” often means to stop, and “halt” primes you for that sense. But Mrs. Keane keeps bustling about “as briskly” as ever, so her movement isn’t stopped.
      - text: 'Apprehend'
        mistake: |-
          To apprehend someone is to take that person into custody. “Lawfully” hints at the legal sense, but a distant voice is seizing only her attention.
      - text: 'Intimidate'
        mistake: |-
          To intimidate is to frighten. Her opposition and her sorting errors could suggest nerves, but she carries on fearlessly, and remembering every word shows absorbed listening.
    rationale: |-
      Mrs. Keane means “to take no notice,” and “yet” signals that she fails. She keeps moving, but she missorts letters and memorizes the conversation, so her mind is entirely on the voice. “Arrest” here means to captivate, as in “an arresting sight.”
      Even after rejecting a word’s most common meaning, test your second guess against what the character actually does.

  - id: wic-168
    difficulty: easy
    topic: Rachel Ruysch’s flowers
    passage: |-
      Demand for the flower paintings of Rachel Ruysch (1664–1750) proved ______. During her long career, the Dutch art market weakened and many painters struggled to find buyers, but her detailed bouquets withstood the hard times and continued to sell for high prices.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'resilient'
        correct: true
      - text: 'delicate'
        mistake: |-
          Delicate means easily damaged. It could describe the flowers that Ruysch painted, but the demand for her work survived conditions that hurt other artists.
      - text: 'temporary'
        mistake: |-
          Temporary means lasting only a short while. The market as a whole faded, but her paintings kept selling well throughout a long career.
      - text: 'modest'
        mistake: |-
          Modest means fairly small. Demand for many painters was small at the time, yet the high prices show that buyers were eager for hers.
    rationale: |-
      The market weakened, but Ruysch’s paintings “withstood the hard times” and kept selling. Something that stays strong through difficulty is resilient.
      Be clear about what the blank describes. Here it is the demand for her work, so details about flowers or about other painters’ troubles shouldn’t decide your answer.

  - id: wic-169
    difficulty: easy
    topic: hagfish slime
    passage: |-
      Soft-bodied and nearly blind, the hagfish looks like an easy meal, but it has an unusual way to ______ itself. When a shark bites, the hagfish releases a cloud of slime that clogs the attacker’s mouth and gills, forcing the shark to let go.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'protect'
        correct: true
      - text: 'nourish'
        mistake: |-
          To nourish is to feed. The text does mention a meal, but the hagfish is the one in danger of being eaten, and the slime isn’t food.
      - text: 'disguise'
        mistake: |-
          To disguise is to change the appearance of something. A cloud could hide an animal, but this one works by choking a shark that has already found its prey.
      - text: 'clean'
        mistake: |-
          To clean is to remove dirt. A slimy animal might well need cleaning, but the example is about making slime in order to escape an attack.
    rationale: |-
      “But” tells you that the hagfish isn’t the easy meal it appears to be, and the next sentence explains why: its slime makes a biting shark let go. The slime keeps the hagfish safe, so it is a way to protect itself.
      Ask what the behavior in an example accomplishes, and choose the verb that names that result.

  - id: wic-170
    difficulty: medium
    topic: lost wallet returns
    passage: |-
      After planting “lost” wallets around a town, economist Awa Diop found that those holding more cash were returned more often. A colleague proposed that finders dread feeling like thieves. Diop finds the explanation appealing and has nothing to say against it, but she declines to ______ it until she has ruled out the possibility that finders simply hoped for a reward.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'entertain'
        mistake: |-
          To entertain an idea is merely to consider it. Diop is already doing so, since she finds it appealing and is weighing it against an alternative.
      - text: 'endorse'
        correct: true
      - text: 'dispute'
        mistake: |-
          To dispute is to argue against. Ruling out the rival explanation would give Diop less reason to challenge her colleague, so she wouldn’t be waiting to do that.
      - text: 'retract'
        mistake: |-
          To retract is to withdraw one’s own statement. The explanation came from a colleague, so Diop has made no claim that she could take back.
    rationale: |-
      Diop likes the explanation, but a competing one, hope of a reward, is still possible. Once she eliminates it, she will be free to give the first explanation her open support. That is what endorse means.
      With “declines to ______ until,” ask what the person would logically do after the condition has been met.

  - id: wic-171
    difficulty: hard
    topic: bowhead whale longevity
    passage: |-
      Every cell division carries some risk of a cancer-causing mutation, and a bowhead whale, which can weigh eighty tons and live two centuries, undergoes vastly more divisions than a person does. Biologists have therefore looked to the species for undiscovered means of repairing DNA, reasoning that nothing less could explain a rate of cancer so far from being ______ the animal’s bulk and years.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'incongruous with'
        mistake: |-
          Incongruous means out of keeping, which the whale’s cancer rate is. But “far from being” reverses the word, leaving an unsurprising rate that would need no special explanation.
      - text: 'attenuated by'
        mistake: |-
          Attenuated means reduced. The text gives no reason to expect size and age to reduce cancer, and a rate “far from” reduced wouldn’t point to superior DNA repair.
      - text: 'tantamount to'
        mistake: |-
          Tantamount means amounting to the same thing, as silence may be tantamount to consent. A disease rate can be in proportion to an animal’s size but can’t be the same thing as it.
      - text: 'commensurate with'
        correct: true
    rationale: |-
      So many cell divisions should mean a great deal of cancer. Since biologists suspect special DNA repair, the actual rate must be much lower than the whale’s size and age predict. It is far from commensurate with them, or far from proportionate.
      First infer the fact that the text leaves unstated; then remember that “far from” makes the blank its opposite.

  - id: wic-172
    difficulty: hard
    topic: 'fiction: fishing with a quiet uncle'
    passage: |-
      The following text is from a short story.
      My uncle had read everything ever printed about trout and could brood over a pool for an hour without speaking. Indifference to my catches was second nature to him. But the indifference with which he met the five-pounder was, I thought, <u>studied</u>. He asked whether there were any sandwiches left. He had one in his hand at the time, and he rowed us home by way of every dock where someone might be sitting.
    stem: |-
      As used in the text, what does the word “studied” most nearly mean?
    choices:
      - text: 'Erudite'
        mistake: |-
          Erudite means deeply learned. The uncle has certainly studied trout, but the word describes his indifference, and asking for a sandwich he already holds displays no learning.
      - text: 'Pensive'
        mistake: |-
          Pensive means lost in thought. That suits his brooding over pools and might explain the sandwich, but not a route chosen so that everyone will see the fish.
      - text: 'Ingrained'
        mistake: |-
          Ingrained means fixed by long habit. His usual indifference is “second nature,” but the next sentence begins with “But” in order to set this occasion apart.
      - text: 'Affected'
        correct: true
    rationale: |-
      The uncle’s usual indifference comes naturally, and “But” marks this time as different. He is too excited to notice his own sandwich, and he takes a route that will show off the fish. His calm is an act. “Studied” here means deliberately put on, which is also a meaning of “affected.”
      When a character’s manner and actions disagree, trust the actions. Check each choice for a second meaning, too.

  - id: wic-173
    difficulty: easy
    topic: Lapita pottery
    passage: |-
      Pots made by the Lapita people of the Pacific about three thousand years ago are usually found in pieces. By matching up the stamped patterns on the fragments and gluing the edges together, museum specialists can sometimes ______ a vessel, returning it to nearly its original form.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'decorate'
        mistake: |-
          To decorate is to add ornament. The Lapita potters did that when they stamped the patterns; the specialists only use those patterns as a guide.
      - text: 'unearth'
        mistake: |-
          To unearth is to dig up. The fragments have to be dug up first, but matching and gluing take place after they have been found.
      - text: 'restore'
        correct: true
      - text: 'imitate'
        mistake: |-
          To imitate is to copy. The specialists aren’t making a new pot that resembles an old one; they are working with the ancient pieces themselves.
    rationale: |-
      The specialists fit broken pieces together, “returning” a pot “to nearly its original form.” To bring something back to its earlier condition is to restore it.
      A phrase that follows the blank and a comma often restates the missing word, so read to the end of the sentence before you choose.

  - id: wic-174
    difficulty: medium
    topic: growth of dual enrollment
    passage: |-
      Dual enrollment, in which high school students take college courses, has grown quickly, but measuring that growth is tricky because one teenager may appear on the rolls of several institutions. Frimpong’s count for one county is trusted because her methods were so ______: she spent two years comparing rosters line by line, following up on every mismatched birth date and middle initial.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'expedient'
        mistake: |-
          Expedient means convenient for getting a quick result. The programs grew quickly, but two years of line-by-line comparison is the opposite of a shortcut.
      - text: 'innovative'
        mistake: |-
          Innovative means new and original. A tricky problem might call for a fresh technique, but nothing suggests that comparing rosters is one. What stands out is her thoroughness.
      - text: 'meticulous'
        correct: true
      - text: 'impartial'
        mistake: |-
          Impartial means not favoring any side. Fairness can earn trust, but the difficulty here is double counting rather than bias, and the details describe close checking.
    rationale: |-
      Several qualities could make a count trustworthy, so let the details after the colon decide. Frimpong went “line by line” and pursued every small mismatch. Work done with extreme care over details is meticulous.
      When more than one choice is a believable compliment, pick the one for which the text gives evidence.

  - id: wic-175
    difficulty: hard
    topic: Maria Merian’s illustrations
    passage: |-
      Did Maria Sibylla Merian, who depicted the insects of Suriname in 1705, put science or art first? A historian who finds the question hard cannot blame a dearth of evidence or doubts about its authenticity. That scholars on both sides appeal, with equal justice, to the very same plates, where egg, caterpillar, and moth share one gracefully curving stem, suggests rather that the record is ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'exiguous'
        mistake: |-
          Exiguous means scanty. Scholars might reuse the same plates if little else survived, but the text denies that there is a dearth, or shortage, of evidence.
      - text: 'apocryphal'
        mistake: |-
          Apocryphal means of doubtful origin. That would explain a lasting dispute, but the historian is told not to blame uncertainty about whether the evidence is genuine.
      - text: 'tendentious'
        mistake: |-
          Tendentious means slanted toward one side. The scholars may be, but a record that serves both sides “with equal justice” doesn’t lean either way.
      - text: 'equivocal'
        correct: true
    rationale: |-
      The evidence is plentiful and genuine, so the difficulty lies elsewhere. The same pictures support both answers equally well: a full life cycle suggests science, and a graceful arrangement suggests art. Evidence open to more than one interpretation is equivocal.
      “Rather” replaces explanations that the text has just rejected, so eliminate any choice that brings one of them back.
